<!-- Since Android 12, allowBackup="false" does not prevent a transfer to a new phone.
     Keystore keys are not transferred, so the copied session could never be decrypted. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
