ALTER TABLE "photos" DROP COLUMN "width";--> statement-breakpoint
ALTER TABLE "photos" DROP COLUMN "height";