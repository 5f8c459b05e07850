<!-- The static examples that the widget gallery shows from Android 12. -->
<resources>
    <style name="GalleryCard">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:orientation">vertical</item>
        <item name="android:paddingHorizontal">16dp</item>
        <item name="android:paddingVertical">10dp</item>
    </style>

    <style name="GalleryRow">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:minHeight">28dp</item>
    </style>

    <style name="GalleryText">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">14sp</item>
    </style>

    <style name="GalleryText.Title">
        <item name="android:textStyle">bold</item>
    </style>

    <style name="GalleryText.Caption">
        <item name="android:textColor">@color/caption_text</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="GalleryText.Caption.UpdateTime">
        <item name="android:layout_weight">1</item>
        <item name="android:gravity">end</item>
        <item name="android:text">09:56</item>
    </style>

    <style name="GalleryText.Destination">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:paddingHorizontal">8dp</item>
    </style>

    <style name="GalleryText.Title.Delay">
        <item name="android:paddingLeft">4dp</item>
        <item name="android:textColor">@color/danger</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="GalleryText.Title.Count">
        <item name="android:layout_width">72dp</item>
        <item name="android:layout_height">84dp</item>
        <item name="android:background">@drawable/gallery_count</item>
        <item name="android:gravity">center</item>
        <item name="android:textColor">@color/danger</item>
        <item name="android:textSize">40sp</item>
    </style>

    <style name="GalleryBadge" parent="GalleryText.Title">
        <item name="android:layout_width">54dp</item>
        <item name="android:background">@drawable/gallery_badge</item>
        <item name="android:gravity">center</item>
        <item name="android:paddingHorizontal">6dp</item>
        <item name="android:paddingVertical">2dp</item>
        <item name="android:textColor">@color/light_on_primary</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="GalleryBadge.Tram">
        <item name="android:drawableLeft">@drawable/ic_tram</item>
    </style>

    <style name="GalleryBadge.Bus">
        <item name="android:backgroundTint">#047857</item>
        <item name="android:drawableLeft">@drawable/ic_bus</item>
    </style>

    <style name="GalleryBadge.Ferry">
        <item name="android:backgroundTint">#0E7490</item>
        <item name="android:drawableLeft">@drawable/ic_ferry</item>
    </style>

    <style name="GalleryBadge.Train">
        <item name="android:backgroundTint">#FFC917</item>
        <item name="android:drawableLeft">@drawable/ic_train</item>
        <item name="android:drawableTint">@color/light_text</item>
        <item name="android:textColor">@color/light_text</item>
    </style>
</resources>
