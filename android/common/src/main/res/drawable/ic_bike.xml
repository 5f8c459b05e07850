<!-- Lucide icon "bike" (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12 17.5v-2.672a2 2 0 0 0 -0.586 -1.414l-2.006 -2.006a0.5 0.5 0 0 1 0.053 -0.754l3.116 -2.337a0.5 0.5 0 0 1 0.716 0.123l1.113 1.67a2 2 0 0 0 1.664 0.89H17 M15 5a1 1 0 1 0 2 0a1 1 0 1 0 -2 0z M15 17.5a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0z M2 17.5a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
