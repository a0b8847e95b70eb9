<resources>
    <string name="app_name">Ariya</string>
</resources>
