<resources>
    <string name="app_name">Tallyday</string>
</resources>
