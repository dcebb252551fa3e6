<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup no longer stops a phone-to-phone copy, which would
     leave two phones with one outbox and a token that the new one cannot decrypt. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </device-transfer>
</data-extraction-rules>
