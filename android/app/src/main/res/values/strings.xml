<resources>
    <string name="app_name">Zometeen</string>
</resources>
