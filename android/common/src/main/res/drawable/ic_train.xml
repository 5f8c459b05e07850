<!-- Lucide icon "train-front" (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="14dp"
    android:height="14dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M8 3.1V7a4 4 0 0 0 8 0V3.1 M9 15l-1 -1 M15 15l1 -1 M9 19c-2.8 0 -5 -2.2 -5 -5v-4a8 8 0 0 1 16 0v4c0 2.8 -2.2 5 -5 5Z M8 19l-2 3 M16 19l2 3"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
