<resources>
    <string name="app_name">Dayhaul</string>
</resources>
