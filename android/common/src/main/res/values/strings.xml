<resources xmlns:tools="http://schemas.android.com/tools" tools:locale="nl">
    <string name="app_name">Zometeen</string>
    <string name="refresh">Vernieuwen</string>
    <string name="update_time">Bijgewerkt %1$s</string>
    <string name="stale_update_time">Bijgewerkt %1$s, verouderd</string>
</resources>
