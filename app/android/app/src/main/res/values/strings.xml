<resources>
    <string name="app_name">Petit à Petit</string>
</resources>
