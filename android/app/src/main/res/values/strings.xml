<resources>
    <string name="app_name">Putby</string>
</resources>
