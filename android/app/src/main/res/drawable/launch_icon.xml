<!-- Insets are fractions of the 288 dp in which the system draws a splash screen icon. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <inset android:inset="30%">
            <shape android:shape="oval">
                <solid android:color="@color/light_primary" />
            </shape>
        </inset>
    </item>
    <item>
        <inset
            android:drawable="@drawable/ic_launcher_foreground"
            android:inset="20%" />
    </item>
</layer-list>
