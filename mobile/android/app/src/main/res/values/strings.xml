<resources>
    <string name="app_name">Benchpot</string>
</resources>
