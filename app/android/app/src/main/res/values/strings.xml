<resources>
    <string name="app_name">Navmap</string>
</resources>
