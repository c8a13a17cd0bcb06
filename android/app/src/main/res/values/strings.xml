<resources>
    <string name="app_name">Storypole</string>
</resources>
