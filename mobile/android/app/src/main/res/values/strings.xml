<resources>
    <string name="app_name">Pigeon Race</string>
</resources>
