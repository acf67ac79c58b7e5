<resources>
    <string name="app_name">Letter Calendar</string>
</resources>
