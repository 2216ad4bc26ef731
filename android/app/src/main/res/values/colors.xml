<resources>
    <color name="background">#F9F9FF</color>
    <color name="primary">#006B2C</color>
</resources>
