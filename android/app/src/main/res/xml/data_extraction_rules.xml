<!-- From Android 12: the log and the settings. Keychain items cannot be decrypted on another device. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="root" path="faintwave.db" />
        <include domain="root" path="faintwave.db-wal" />
        <include domain="root" path="faintwave-1.db" />
        <include domain="root" path="faintwave-1.db-wal" />
        <include domain="root" path="faintwave-2.db" />
        <include domain="root" path="faintwave-2.db-wal" />
        <include domain="file" path="async-storage" />
    </cloud-backup>
    <device-transfer>
        <include domain="root" path="faintwave.db" />
        <include domain="root" path="faintwave.db-wal" />
        <include domain="root" path="faintwave-1.db" />
        <include domain="root" path="faintwave-1.db-wal" />
        <include domain="root" path="faintwave-2.db" />
        <include domain="root" path="faintwave-2.db-wal" />
        <include domain="file" path="async-storage" />
    </device-transfer>
</data-extraction-rules>
