<!-- The outline that the widget gallery shows before Android 12. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="182dp"
    android:viewportWidth="200"
    android:viewportHeight="182">
    <path
        android:fillColor="@color/card_background"
        android:pathData="M12 0h176a12 12 0 0 1 12 12v158a12 12 0 0 1 -12 12h-176a12 12 0 0 1 -12 -12v-158a12 12 0 0 1 12 -12z" />
    <path
        android:fillColor="@color/text"
        android:pathData="M16 12h52a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-52a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z M16 68h52a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-52a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z M16 124h52a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-52a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z M167 31h18a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-18a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M167 49h18a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-18a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M167 87h18a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-18a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M167 105h18a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-18a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M167 143h18a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-18a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M167 161h18a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-18a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z" />
    <path
        android:fillColor="@color/primary"
        android:pathData="M16 28h22a4 4 0 0 1 4 4v4a4 4 0 0 1 -4 4h-22a4 4 0 0 1 -4 -4v-4a4 4 0 0 1 4 -4z M16 46h22a4 4 0 0 1 4 4v4a4 4 0 0 1 -4 4h-22a4 4 0 0 1 -4 -4v-4a4 4 0 0 1 4 -4z M16 84h22a4 4 0 0 1 4 4v4a4 4 0 0 1 -4 4h-22a4 4 0 0 1 -4 -4v-4a4 4 0 0 1 4 -4z M16 102h22a4 4 0 0 1 4 4v4a4 4 0 0 1 -4 4h-22a4 4 0 0 1 -4 -4v-4a4 4 0 0 1 4 -4z M16 140h22a4 4 0 0 1 4 4v4a4 4 0 0 1 -4 4h-22a4 4 0 0 1 -4 -4v-4a4 4 0 0 1 4 -4z M16 158h22a4 4 0 0 1 4 4v4a4 4 0 0 1 -4 4h-22a4 4 0 0 1 -4 -4v-4a4 4 0 0 1 4 -4z" />
    <path
        android:fillAlpha="0.4"
        android:fillColor="@color/caption_text"
        android:pathData="M51 31h58a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-58a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M51 49h78a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-78a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M51 87h50a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-50a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M51 105h58a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-58a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M51 143h78a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-78a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M51 161h50a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-50a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z" />
</vector>
