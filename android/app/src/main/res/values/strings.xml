<resources>
    <string name="app_name">Steadyway</string>
    <string name="drive_notification_channel">Drive in progress</string>
</resources>
