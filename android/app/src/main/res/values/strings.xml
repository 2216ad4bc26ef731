<resources>
    <string name="app_name">Fernwell</string>
</resources>
