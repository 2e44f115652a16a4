<?xml version="1.0" encoding="utf-8"?>
<!-- The token's key never leaves this phone, so a copy of the app's data would be unreadable.
     From Android 12, allowBackup="false" alone does not stop a phone-to-phone transfer. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
