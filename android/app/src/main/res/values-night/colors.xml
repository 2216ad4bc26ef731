<resources>
    <color name="background">#0D1210</color>
    <color name="primary">#5FDC8F</color>
</resources>
