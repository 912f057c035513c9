<resources>
    <string name="app_name">Employee Perks</string>
</resources>
