<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and higher. Only included paths are backed up. That leaves out the session token (the
  SecureStore shared preferences) and Notifee's database, whose alarms a new phone would not have.
-->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="async-storage" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="async-storage" />
  </device-transfer>
</data-extraction-rules>
