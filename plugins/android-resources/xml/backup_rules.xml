<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and lower. Keep in step with data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="database" path="async-storage" />
</full-backup-content>
