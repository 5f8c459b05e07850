<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/GalleryCard">

    <LinearLayout style="@style/GalleryRow">
        <TextView style="@style/GalleryText.Title" android:text="Leidseplein" />
        <TextView style="@style/GalleryText.Caption.UpdateTime" />
    </LinearLayout>

    <LinearLayout style="@style/GalleryRow">
        <TextView style="@style/GalleryBadge.Tram" android:text="12" />
        <TextView style="@style/GalleryText.Destination" android:text="Amstelstation" />
        <TextView style="@style/GalleryText.Title" android:text="09:59" />
    </LinearLayout>

    <LinearLayout style="@style/GalleryRow">
        <TextView style="@style/GalleryBadge.Bus" android:text="397" />
        <TextView style="@style/GalleryText.Destination" android:text="Schiphol Airport" />
        <TextView style="@style/GalleryText.Title" android:text="10:01" />
    </LinearLayout>

    <LinearLayout style="@style/GalleryRow">
        <TextView style="@style/GalleryText.Title" android:text="Utrecht Centraal" />
    </LinearLayout>

    <LinearLayout style="@style/GalleryRow">
        <TextView style="@style/GalleryBadge.Train" android:text="IC" />
        <TextView style="@style/GalleryText.Destination" android:text="Alkmaar · Spoor 7" />
        <TextView style="@style/GalleryText.Title" android:text="10:01" />
        <TextView style="@style/GalleryText.Title.Delay" android:text="+2" />
    </LinearLayout>

    <LinearLayout style="@style/GalleryRow">
        <TextView style="@style/GalleryBadge.Train" android:text="SPR" />
        <TextView style="@style/GalleryText.Destination" android:text="Tiel · Spoor 21" />
        <TextView style="@style/GalleryText.Title" android:text="10:07" />
    </LinearLayout>

    <LinearLayout style="@style/GalleryRow">
        <TextView style="@style/GalleryText.Title" android:text="NDSM-werf" />
    </LinearLayout>

    <LinearLayout style="@style/GalleryRow">
        <TextView style="@style/GalleryBadge.Ferry" android:text="F4" />
        <TextView style="@style/GalleryText.Destination" android:text="Centraal Station" />
        <TextView style="@style/GalleryText.Title" android:text="10:00" />
    </LinearLayout>

    <LinearLayout style="@style/GalleryRow">
        <TextView style="@style/GalleryBadge.Ferry" android:text="F7" />
        <TextView style="@style/GalleryText.Destination" android:text="Pontsteiger" />
        <TextView style="@style/GalleryText.Title" android:text="10:10" />
    </LinearLayout>
</LinearLayout>
