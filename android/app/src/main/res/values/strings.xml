<resources>
    <string name="app_name">Bartizan</string>
</resources>
