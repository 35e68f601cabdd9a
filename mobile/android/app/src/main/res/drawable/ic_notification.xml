<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M50,3 a11,11 0,1 0,0.1 0z M24,29 h52 v9 H24z M29,42 h42 l-5,24 H34z M6,70 h88 v11 H6z M17,81 h9 v15 h-9z M74,81 h9 v15 h-9z" />
</vector>
