<resources>
    <color name="navy">#152D5E</color>
    <color name="page">#FFFFFF</color>
    <color name="accent">#2563EB</color>
</resources>
