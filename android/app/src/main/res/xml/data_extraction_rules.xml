<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. An include rule excludes every other file. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="async-storage/databases/putby" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage/databases/putby" />
    </device-transfer>
</data-extraction-rules>
