<resources>
    <string name="app_name">Aaspaas</string>
</resources>
