<resources>
    <string name="app_name">Satglass</string>
</resources>
