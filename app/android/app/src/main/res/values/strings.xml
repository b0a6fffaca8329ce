<resources>
    <string name="app_name">Hoofspoor</string>
</resources>
