<resources>
    <string name="app_name">Faintwave</string>
</resources>
