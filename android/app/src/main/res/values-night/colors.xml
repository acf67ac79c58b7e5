<resources>
    <color name="action">#3CC2FF</color>
    <color name="background">#000000</color>
</resources>
