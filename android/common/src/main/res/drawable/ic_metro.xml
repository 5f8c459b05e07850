<!-- Lucide icon "square-m" (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="14dp"
    android:height="14dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M8 16.001v-7.5a0.5 0.5 0 0 1 0.9 -0.3l2.7 3.599a0.5 0.5 0 0 0 0.8 0l2.7 -3.6a0.5 0.5 0 0 1 0.9 0.3v7.501 M5 3h14a2 2 0 0 1 2 2v14a2 2 0 0 1 -2 2h-14a2 2 0 0 1 -2 -2v-14a2 2 0 0 1 2 -2z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
