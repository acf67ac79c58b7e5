<resources>
    <string name="app_name">LetterCalendar</string>
</resources>
