<!-- The drawing of src/assets/icon.svg, scaled to the 72 dp that a launcher mask leaves visible. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.64"
        android:scaleY="0.64">
        <path
            android:pathData="M38 31H70A6.5 6.5 0 0 1 73.2 43.2L34.8 64.8A6.5 6.5 0 0 0 38 77H70"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <path
            android:pathData="M23.5 31a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0z M69.5 77a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5.5" />
    </group>
</vector>
