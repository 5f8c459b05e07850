<resources xmlns:tools="http://schemas.android.com/tools" tools:locale="nl">
    <string name="stop_widget_name">Vertrektijden</string>
    <string name="stop_widget_description">De volgende vertrekken van je eerste favoriet. Ook smaller te maken.</string>
    <string name="favourites_widget_name">Favoriete haltes</string>
    <string name="favourites_widget_description">Drie favorieten met elk 2 vertrekken.</string>
    <string name="disruptions_widget_name">Treinstoringen</string>
    <string name="disruptions_widget_description">De actuele storingen op het spoor.</string>
    <string name="widget_no_snapshot">Open Zometeen om te beginnen</string>
</resources>
