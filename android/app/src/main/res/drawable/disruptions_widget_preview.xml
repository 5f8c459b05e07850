<!-- The outline that the widget gallery shows before Android 12. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="92dp"
    android:viewportWidth="200"
    android:viewportHeight="92">
    <path
        android:fillColor="@color/card_background"
        android:pathData="M12 0h176a12 12 0 0 1 12 12v68a12 12 0 0 1 -12 12h-176a12 12 0 0 1 -12 -12v-68a12 12 0 0 1 12 -12z" />
    <path
        android:fillColor="@color/text"
        android:pathData="M16 12h52a4 4 0 0 1 4 4v0a4 4 0 0 1 -4 4h-52a4 4 0 0 1 -4 -4v0a4 4 0 0 1 4 -4z M69 34h94a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-94a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M69 60h66a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-66a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z" />
    <path
        android:fillAlpha="0.4"
        android:fillColor="@color/caption_text"
        android:pathData="M69 44h50a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-50a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z M69 70h42a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h-42a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z" />
    <path
        android:fillColor="@color/danger_background"
        android:pathData="M22 30h24a10 10 0 0 1 10 10v30a10 10 0 0 1 -10 10h-24a10 10 0 0 1 -10 -10v-30a10 10 0 0 1 10 -10z" />
    <path
        android:fillColor="@color/danger"
        android:pathData="M34 41h0a3 3 0 0 1 3 3v12a3 3 0 0 1 -3 3h0a3 3 0 0 1 -3 -3v-12a3 3 0 0 1 3 -3z M34 63h0a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h0a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z" />
</vector>
