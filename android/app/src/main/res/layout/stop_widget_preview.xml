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
        <TextView style="@style/GalleryBadge.Tram" android:text="2" />
        <TextView style="@style/GalleryText.Destination" android:text="Nieuw Sloten" />
        <TextView style="@style/GalleryText.Title" android:text="10:00" />
        <TextView style="@style/GalleryText.Title.Delay" android:text="+4" />
    </LinearLayout>

    <LinearLayout style="@style/GalleryRow">
        <TextView style="@style/GalleryBadge.Tram" android:text="5" />
        <TextView style="@style/GalleryText.Destination" android:text="Amstelveen Stadshart" />
        <TextView style="@style/GalleryText.Title" android:text="10:08" />
    </LinearLayout>
</LinearLayout>
