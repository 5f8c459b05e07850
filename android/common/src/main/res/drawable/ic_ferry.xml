<!-- Lucide icon "ship" (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="14dp"
    android:height="14dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12 2v2 M12 9.189V13 M19 12V6a2 2 0 0 0 -2 -2H7a2 2 0 0 0 -2 2v6 M19.38 19A11.6 11.6 0 0 0 21 13l-8.188 -3.639a2 2 0 0 0 -1.624 0L3 13.001a11.6 11.6 0 0 0 2.81 7.76 M2 20c0.6 0.5 1.2 1 2.5 1 2.5 0 2.5 -2 5 -2 1.3 0 1.9 0.5 2.5 1s1.2 1 2.5 1c2.5 0 2.5 -2 5 -2 1.3 0 1.9 0.5 2.5 1"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
