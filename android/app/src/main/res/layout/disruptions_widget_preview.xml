<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/GalleryCard">

    <LinearLayout style="@style/GalleryRow">
        <TextView style="@style/GalleryText.Title" android:text="@string/disruptions_widget_name" />
        <TextView style="@style/GalleryText.Caption.UpdateTime" />
    </LinearLayout>

    <LinearLayout style="@style/GalleryRow">
        <TextView style="@style/GalleryText.Title.Count" android:text="2" />

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical"
            android:padding="12dp">
            <TextView style="@style/GalleryText.Title" android:text="Utrecht Centraal – Gouda" />
            <TextView style="@style/GalleryText.Caption" android:text="Minder treinen" />
            <TextView style="@style/GalleryText.Title" android:text="Zwolle – Meppel" />
            <TextView style="@style/GalleryText.Caption" android:text="Geen treinen" />
        </LinearLayout>
    </LinearLayout>
</LinearLayout>
