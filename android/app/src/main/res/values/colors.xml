<resources>
    <!-- The same values as src/theme/colors.ts. -->
    <color name="action">#0074AD</color>
    <color name="background">#F2F2F6</color>
    <color name="brand">#00ADF5</color>
    <color name="brand_secondary">#50CEBB</color>
</resources>
