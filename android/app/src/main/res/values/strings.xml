<resources>
    <string name="app_name">Steadyway</string>
</resources>
