<!-- The outline that the widget gallery shows before Android 12. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="108dp"
    android:viewportWidth="200"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/card_background"
        android:pathData="M12 0h176a12 12 0 0 1 12 12v84a12 12 0 0 1 -12 12h-176a12 12 0 0 1 -12 -12v-84a12 12 0 0 1 12 -12z" />
    <path
        android:fillColor="@color/text"
        android:pathData="M16 12h52a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-52a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z M167 33h18a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-18a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M167 51h18a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-18a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M167 69h18a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-18a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M167 87h18a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-18a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z" />
    <path
        android:fillColor="@color/primary"
        android:pathData="M16 30h22a4 4 0 0 1 4 4v4a4 4 0 0 1 -4 4h-22a4 4 0 0 1 -4 -4v-4a4 4 0 0 1 4 -4z M16 48h22a4 4 0 0 1 4 4v4a4 4 0 0 1 -4 4h-22a4 4 0 0 1 -4 -4v-4a4 4 0 0 1 4 -4z M16 66h22a4 4 0 0 1 4 4v4a4 4 0 0 1 -4 4h-22a4 4 0 0 1 -4 -4v-4a4 4 0 0 1 4 -4z M16 84h22a4 4 0 0 1 4 4v4a4 4 0 0 1 -4 4h-22a4 4 0 0 1 -4 -4v-4a4 4 0 0 1 4 -4z" />
    <path
        android:fillAlpha="0.4"
        android:fillColor="@color/caption_text"
        android:pathData="M51 33h58a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-58a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M51 51h78a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-78a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M51 69h50a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-50a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M51 87h58a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-58a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z" />
</vector>
