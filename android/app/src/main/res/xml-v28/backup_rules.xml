<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. The flags of one rule must all hold, so each transport has its own rule. -->
<full-backup-content>
    <include domain="database" path="async-storage/databases/putby" requireFlags="clientSideEncryption" />
    <include domain="database" path="async-storage/databases/putby" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
