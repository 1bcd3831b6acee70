<resources>
    <string name="app_name">HaiHo</string>
</resources>
