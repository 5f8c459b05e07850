<resources>
    <!-- Google Play services advertises these capabilities to the watch. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>zometeen_phone</item>
    </string-array>
</resources>
