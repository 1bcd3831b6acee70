<resources>
    <string name="app_name">Hai Họ</string>
</resources>
