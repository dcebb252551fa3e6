<resources>
    <color name="page">#0B1320</color>
    <color name="accent">#60A5FA</color>
</resources>
