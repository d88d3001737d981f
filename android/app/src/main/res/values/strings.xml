<resources>
    <string name="app_name">Spalla</string>
</resources>
