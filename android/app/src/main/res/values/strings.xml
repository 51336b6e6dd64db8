<resources>
    <string name="app_name">Fieldseal</string>
</resources>
