<!-- Up to Android 11: the log and the settings. Keychain items cannot be decrypted on another device. -->
<full-backup-content>
    <include domain="root" path="faintwave.db" />
    <include domain="root" path="faintwave.db-wal" />
    <include domain="root" path="faintwave-1.db" />
    <include domain="root" path="faintwave-1.db-wal" />
    <include domain="root" path="faintwave-2.db" />
    <include domain="root" path="faintwave-2.db-wal" />
    <include domain="file" path="async-storage" />
</full-backup-content>
