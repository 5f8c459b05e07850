<!-- The outline that the tile picker shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="200dp"
    android:viewportWidth="200"
    android:viewportHeight="200">
    <path
        android:fillColor="#000000"
        android:pathData="M100 0h0a100 100 0 0 1 100 100v0a100 100 0 0 1 -100 100h0a100 100 0 0 1 -100 -100v0a100 100 0 0 1 100 -100z" />
    <path
        android:fillColor="@color/dark_primary_text"
        android:pathData="M69 38h62a5 5 0 0 1 5 5v0a5 5 0 0 1 -5 5h-62a5 5 0 0 1 -5 -5v0a5 5 0 0 1 5 -5z" />
    <path
        android:fillColor="@color/dark_primary"
        android:pathData="M24 62h30a6 6 0 0 1 6 6v10a6 6 0 0 1 -6 6h-30a6 6 0 0 1 -6 -6v-10a6 6 0 0 1 6 -6z M24 88h30a6 6 0 0 1 6 6v10a6 6 0 0 1 -6 6h-30a6 6 0 0 1 -6 -6v-10a6 6 0 0 1 6 -6z M24 114h30a6 6 0 0 1 6 6v10a6 6 0 0 1 -6 6h-30a6 6 0 0 1 -6 -6v-10a6 6 0 0 1 6 -6z" />
    <path
        android:fillColor="@color/dark_text"
        android:pathData="M154 69h24a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-24a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z M154 95h24a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-24a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z M154 121h24a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-24a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z" />
    <path
        android:fillAlpha="0.6"
        android:fillColor="@color/dark_caption_text"
        android:pathData="M70 69h52a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-52a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z M70 95h64a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-64a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z M70 121h40a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-40a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z M98 150h26a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-26a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z" />
    <path
        android:fillColor="@color/dark_danger"
        android:pathData="M76 150h8a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-8a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z" />
</vector>
